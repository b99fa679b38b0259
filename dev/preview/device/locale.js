import { restartWithLaunchPath } from './links';

const DIRECTION_KEY = 'locale:direction';

function isLayoutRightToLeft() {
  return localStorage.getItem(DIRECTION_KEY) === 'rtl';
}

async function setLayoutDirection(isRightToLeft) {
  if (isRightToLeft !== isLayoutRightToLeft()) {
    localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
    restartWithLaunchPath();
  }
}

export const locale = {
  getLanguageTags: () => [...navigator.languages],
  isLayoutRightToLeft,
  setLayoutDirection,
};
