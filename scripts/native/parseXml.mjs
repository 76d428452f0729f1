import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { readText } from './repository.mjs';

/** Throws if the file is not well-formed. */
export function parseXml(filePath) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(filePath), 'text/xml');
}

export function listAttributeValues(node, tagName, attributeName) {
  return [...node.getElementsByTagName(tagName)].map((element) => element.getAttribute(attributeName)).filter(Boolean);
}
