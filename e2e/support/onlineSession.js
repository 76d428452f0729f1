import { expect } from '@playwright/test';

import { getSessionScreen } from './sessionScreen';

/** From Home, creates an online session, waits until the panel is connected, and returns the join details. */
export async function createOnlineSession(therapistPage) {
  await therapistPage.getByRole('button', { name: /^Online/ }).click();
  await expect(getSessionScreen(therapistPage).status).toHaveText('Waiting for client');

  return readJoinDetails(therapistPage);
}

/** Reads the invite card as it is displayed, so `username` and `password` contain a space. */
export async function readJoinDetails(therapistPage) {
  return {
    joinUrl: await therapistPage.getByTestId('join-url').innerText(),
    username: await therapistPage.getByTestId('join-username').innerText(),
    password: await therapistPage.getByTestId('join-password').innerText(),
  };
}

/** Fills in Join and submits it, without waiting for the result. */
export async function submitJoinCredentials(clientPage, { username, password }) {
  await clientPage.getByLabel('Username', { exact: true }).fill(username);
  await clientPage.getByLabel('Password', { exact: true }).fill(password);
  await clientPage.getByRole('button', { name: 'Join', exact: true }).click();
}

async function acceptLookSettings(clientPage) {
  await clientPage.getByRole('button', { name: 'Done' }).click();
  await expect(clientPage.getByText('Connected', { exact: true })).toBeVisible();
}

/** Takes a first-time client from Join, in the app or on the site, through Look settings to the connected Viewer. */
export async function joinAsClient(clientPage, credentials) {
  await submitJoinCredentials(clientPage, credentials);
  await acceptLookSettings(clientPage);
}

/** Like `joinAsClient`, for a page that was opened with the join link. */
export async function joinByLink(clientPage) {
  await clientPage.getByRole('button', { name: 'Join', exact: true }).click();
  await acceptLookSettings(clientPage);
}
