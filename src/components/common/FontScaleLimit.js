import { createContext } from 'react';
import { MAX_FONT_SCALES } from '../../constants/theme';

export const FontScaleLimitContext = createContext(undefined);

// Limits the text size of controls that do not scroll, so that large system
// text leaves room for the content. Do not render a sheet inside it.
const FontScaleLimit = ({ variant = 'compact', children }) => (
  <FontScaleLimitContext value={MAX_FONT_SCALES[variant]}>
    {children}
  </FontScaleLimitContext>
);

export default FontScaleLimit;
