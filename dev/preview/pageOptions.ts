export interface PageOptions {
  apiUrl: string;
  areBannersEnabled: boolean;
  deepLink: string | null;
}

/** Converts a referral page's URL to the app's scheme, as a verified App Link would resolve. */
export function convertToDeepLink(url: string): string | null {
  if (url.startsWith('tumako://')) {
    return url;
  }
  const code = /\/r\/(\w+)/.exec(url)?.[1];
  return code ? `tumako://r/${code}` : null;
}

function readPersistedParameter(query: URLSearchParams, name: string): string | null {
  const value = query.get(name);
  if (value !== null) {
    sessionStorage.setItem(`preview:${name}`, value);
  }
  return sessionStorage.getItem(`preview:${name}`);
}

/** Reads the page URL and resets it to `/`, so that a reload does not open its link again. */
export function consumePageOptions(): PageOptions {
  const { pathname, search } = window.location;
  const query = new URLSearchParams(search);
  const banners = readPersistedParameter(query, 'banners');
  window.history.replaceState(null, '', '/');
  return {
    apiUrl:
      readPersistedParameter(query, 'api') ??
      process.env.EXPO_PUBLIC_API_URL ??
      'http://localhost:8000',
    areBannersEnabled: banners === null ? !navigator.webdriver : banners === 'on',
    deepLink: convertToDeepLink(query.get('link') ?? pathname),
  };
}
