let launchPath = '/';

// The page /invite/<token> stands for domelda://invite/<token>. The path is reset, so that a
// reload does not follow the link again.
export function consumeLaunchPath() {
  launchPath = window.location.pathname + window.location.search;
  window.history.replaceState(null, '', '/');
}

// A phone reports the launch link again after a restart.
export function restartWithLaunchPath() {
  window.location.replace(launchPath);
}

export const links = {
  getInitialUrl: async () =>
    launchPath === '/' ? null : `domelda:/${launchPath}`,
  // A browser loads a new page for each link, so none arrives while the app runs.
  addUrlListener: () => () => {},
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
};
