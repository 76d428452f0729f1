import i18next from 'i18next';

import { initLazyI18n } from '@/i18n/initLazyI18n';

it('loads only the requested namespaces of one language', async () => {
  const loadNamespace = jest.fn().mockResolvedValue({ back: '返回' });

  await initLazyI18n({ language: 'zh-Hans', namespaces: ['common'], loadNamespace });

  expect(loadNamespace.mock.calls).toEqual([['zh-Hans', 'common']]);
  expect(i18next.t('common:back')).toBe('返回');
});
