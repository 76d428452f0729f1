import { test } from './support/sessionFixtures';

const LAPTOP = { viewport: { width: 1366, height: 768 }, deviceScaleFactor: 1 };
const ARTICLE_TITLE_KEYS = {
  privacy: 'legal:privacy.title',
  terms: 'legal:terms.title',
  'delete-account': 'legal:deleteAccount.title',
  missing: 'site:notFound.title',
};

for (const [prefix, deviceOptions] of Object.entries({ site: {}, laptop: LAPTOP })) {
  test(`Free tool and articles (${prefix})`, async ({ getDriver, openSite }) => {
    const site = getDriver(await openSite(deviceOptions));

    await site.captureText(`${prefix}-start`, 'site:tool.title');
    await site.pressButton('site:tool.open');
    await site.captureText(`${prefix}-tool-idle`, 'session:messages.ready');
    await site.pressButton('session:run.start');
    await site.captureRun(`${prefix}-tool-running`, 'session:run.stop');
    await site.pressButton('site:fullScreen.enter');
    await site.getButton('site:fullScreen.exit').waitFor();
    await site.captureRun(`${prefix}-tool-full-screen`, 'session:run.stop');
    await site.pressButton('site:fullScreen.exit');
    await site.selectOption('session:outputModes.soundOnly');
    await site.captureRun(`${prefix}-tool-sound-only`, 'session:run.stop');

    for (const [path, titleKey] of Object.entries(ARTICLE_TITLE_KEYS)) {
      await site.page.goto(`/${path}`);
      await site.captureText(`${prefix}-${path}`, titleKey);
    }
  });

  test(`Browser viewer (${prefix})`, async ({ getDriver, openSite, openTherapist }) => {
    const therapist = await openTherapist();
    const { joinUrl } = await therapist.createOnlineSession();
    const site = getDriver(await openSite({ ...deviceOptions, path: joinUrl }));

    await site.captureText(`${prefix}-join`, 'client:join.linkCode');
    await site.pressButton('client:join.submit');
    await site.captureText(`${prefix}-look`, 'client:viewer.connected');
    await site.pressButton('common:done');
    await site.captureText(`${prefix}-viewer`, 'client:soundCheck.hint');
  });
}
