/** Calls a method of one of the preview's adapters: `callAdapter(page, 'audioRoute', 'setRoute', { isMono: true })`. */
export function callAdapter(page, adapterName, methodName, ...methodArguments) {
  return page.evaluate((call) => window.previewAdapters[call.adapterName][call.methodName](...call.methodArguments), {
    adapterName,
    methodName,
    methodArguments,
  });
}

/** Makes every later call of a preview adapter's method throw. */
export async function failAdapterMethod(page, adapterName, methodName) {
  await page.evaluate(
    (names) => {
      window.previewAdapters[names.adapterName][names.methodName] = () => {
        throw new Error(`Simulated failure of ${names.adapterName}.${names.methodName}`);
      };
    },
    { adapterName, methodName },
  );
}
