import { TEST_USER_ID_TOKEN } from '../../dev/testUser';
import { clickButton, getButton, getText, openTab } from './support/actions';
import { GOOGLE_CLIENT_ID } from './support/exportWebApp';
import { expect } from './support/fixtures';
import { test } from './support/productionFixtures';
import { signOut } from './support/syncActions';

const FAILURE_MESSAGE = 'Sign-in failed, try again';

/** Stands in for Google's authorization endpoint, which redirects the popup with `reply` in the fragment. */
async function signInWithReply(page, reply) {
  let parameters;
  await page.context().route('https://accounts.google.com/**', (route) => {
    parameters = Object.fromEntries(new URL(route.request().url()).searchParams);
    const location = `${parameters.redirect_uri}#${new URLSearchParams({ state: parameters.state, ...reply })}`;
    return route.fulfill({ status: 302, headers: { location } });
  });
  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Sign in with Google')]);
  await expect.poll(() => popup.isClosed()).toBe(true);
  return parameters;
}

/** Signs in as the dev server's test user under another subject, which gives it another database. */
async function signInAs(page, subject) {
  await page.route('**/auth/google', async (route) => {
    const session = await (await route.fetch({ postData: { idToken: TEST_USER_ID_TOKEN } })).json();
    await route.fulfill({ json: { ...session, user: { ...session.user, subject } } });
  });
  await openTab(page, 'Settings');
  await signInWithReply(page, { id_token: subject });
}

test.beforeEach(({ page }) => page.goto('/'));

test("the ID token from Google's popup is posted to the server", async ({ page, baseURL }) => {
  const [request, parameters] = await Promise.all([
    page.waitForRequest('**/auth/google'),
    signInWithReply(page, { id_token: 'google-id-token' }),
  ]);

  expect(parameters).toMatchObject({
    client_id: GOOGLE_CLIENT_ID,
    response_type: 'id_token',
    redirect_uri: baseURL,
  });
  expect(request.postDataJSON()).toEqual({ idToken: 'google-id-token' });
});

test('a learner who declines in the popup sees no error', async ({ page }) => {
  await signInWithReply(page, { error: 'access_denied' });

  await expect(getButton(page, 'Sign in with Google')).toBeEnabled();
  await expect(getText(page, FAILURE_MESSAGE)).toBeHidden();
});

test('an error from Google is shown as a failed sign-in', async ({ page }) => {
  await signInWithReply(page, { error: 'server_error' });

  await expect(getText(page, FAILURE_MESSAGE)).toBeVisible();
});

test('an account that does not fit in the browser does not lock out the earlier ones', async ({ page }) => {
  const homeHeading = page.getByRole('heading', { name: 'Home' });
  await clickButton(page, 'Start learning');
  for (const subject of ['first', 'second', 'third']) {
    await signInAs(page, subject);
    await expect(homeHeading, subject).toBeVisible();
    await signOut(page);
  }
  await signInAs(page, 'fourth');
  await expect(getText(page, FAILURE_MESSAGE)).toBeVisible();
  await page.reload();

  await signInAs(page, 'first');

  await expect.poll(() => page.evaluate(() => localStorage.session)).toContain('"subject":"first"');
});
