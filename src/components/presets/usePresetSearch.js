import { useDeferredValue, useMemo, useState } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import { toLabelKey } from '@/utils/presetLabel';

/** Returns the presets whose label contains the query, in the alphabetical order of the app's language. */
export function usePresetSearch(presets) {
  const { code } = useLanguage();
  const [query, setQuery] = useState('');
  const queryKey = useDeferredValue(toLabelKey(query));

  const searchIndex = useMemo(() => {
    const collator = new Intl.Collator(code, { numeric: true });

    return [...presets]
      .sort((first, second) => collator.compare(first.label, second.label))
      .map((preset) => ({ labelKey: toLabelKey(preset.label), preset }));
  }, [code, presets]);

  const results = useMemo(
    () => searchIndex.filter(({ labelKey }) => labelKey.includes(queryKey)).map(({ preset }) => preset),
    [queryKey, searchIndex],
  );

  return { query, results, setQuery };
}
