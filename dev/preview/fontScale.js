const STORAGE_KEY = 'previewFontScale';

/** The device frame and its iframe share sessionStorage. The app reads a new value at its next launch. */
export function setFontScale(fontScale) {
  sessionStorage.setItem(STORAGE_KEY, fontScale);
}

export function getFontScale() {
  return Number(sessionStorage.getItem(STORAGE_KEY) ?? 1);
}
