import { createContext } from 'react';

const MAX_FONT_SCALE = 1.2;

export const FontScaleLimitContext = createContext(undefined);

// Limits the text size of controls that do not scroll, so that large system
// text leaves room for the content. Do not render a sheet inside it.
const FontScaleLimit = ({ children }) => (
  <FontScaleLimitContext value={MAX_FONT_SCALE}>
    {children}
  </FontScaleLimitContext>
);

export default FontScaleLimit;
