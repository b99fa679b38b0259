import { createContext } from 'react';

export const OverlayScopeContext = createContext(false);

// On iOS, an AppModal inside it is a WindowOverlay. An overlay covers every
// view controller, so it must be unmounted while a system picker is open.
const OverlayScope = ({ children }) => (
  <OverlayScopeContext value={true}>{children}</OverlayScopeContext>
);

export default OverlayScope;
