const SETTING_NAMES = ['catalogUrl', 'location', 'map'] as const;

type SettingName = (typeof SETTING_NAMES)[number];

// A setting is given once in the page's query string, and lasts for the life of the tab.
for (const name of SETTING_NAMES) {
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) sessionStorage.setItem(name, value);
}

export function getSetting(name: SettingName): string | null {
  return sessionStorage.getItem(name);
}

export function setSetting(name: SettingName, value: string): void {
  sessionStorage.setItem(name, value);
}
