const PLACEHOLDER_DOMAIN = /\.example$/;
const ANDROID_VARIABLES = [
  'ANDROID_VERSION_CODE',
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

function isProductionOrigin(url) {
  return url.startsWith('https://') && URL.parse(url)?.origin === url && !PLACEHOLDER_DOMAIN.test(url);
}

/** Returns one message for each setting that would make a release build of `platform` unusable. */
export function getReleaseErrors({ platform, deployment, environment }) {
  const errors = ['apiUrl', 'siteUrl']
    .filter((key) => !isProductionOrigin(deployment[key]))
    .map((key) => `deployment.json: ${key} must be your https:// origin without a path, got "${deployment[key]}"`);

  if (PLACEHOLDER_DOMAIN.test(deployment.supportEmail)) {
    errors.push(`deployment.json: supportEmail must be your address, got "${deployment.supportEmail}"`);
  }

  if (platform === 'android') {
    errors.push(...ANDROID_VARIABLES.filter((name) => !environment[name]).map((name) => `${name} is not set`));
  } else if (environment.SITE_HOST !== URL.parse(deployment.siteUrl)?.hostname) {
    errors.push(`SITE_HOST "${environment.SITE_HOST}" does not match siteUrl: run pod install`);
  }

  return errors;
}
