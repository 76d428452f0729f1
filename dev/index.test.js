import { NativeModules } from 'react-native';

import { registerApp } from '@/services/native/registerApp';

jest.mock('@/services/native/registerApp', () => ({ registerApp: jest.fn() }));

it("points a debug build at the API and the site on Metro's host", () => {
  NativeModules.SourceCode = { getConstants: () => ({ scriptURL: 'http://10.0.2.2:8081/dev/index.bundle?dev=true' }) };

  require('./index');

  expect(registerApp.mock.lastCall[0].config).toMatchObject({
    apiUrl: 'http://10.0.2.2:8000',
    siteUrl: 'http://10.0.2.2:5174',
  });
});
