/** Calls a method of one of the preview's adapters: `callAdapter(page, 'audioRoute', 'setRoute', { isMono: true })`. */
export function callAdapter(page, adapterName, methodName, ...methodArguments) {
  return page.evaluate((call) => window.previewAdapters[call.adapterName][call.methodName](...call.methodArguments), {
    adapterName,
    methodName,
    methodArguments,
  });
}
