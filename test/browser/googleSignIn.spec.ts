import { clickButton, getButton, getText } from './support/actions';
import { GOOGLE_CLIENT_ID } from './support/exportWebApp';
import { expect } from './support/fixtures';
import { test } from './support/productionFixtures';

const FAILURE_MESSAGE = 'Sign-in failed, try again';

/** Stands in for Google's authorization endpoint, which redirects the popup with `reply` in the fragment. */
async function signInWithReply(page, reply) {
  let parameters;
  await page.context().route('https://accounts.google.com/**', (route) => {
    parameters = Object.fromEntries(new URL(route.request().url()).searchParams);
    const location = `${parameters.redirect_uri}#${new URLSearchParams({ state: parameters.state, ...reply })}`;
    return route.fulfill({ status: 302, headers: { location } });
  });
  await page.goto('/');
  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Sign in with Google')]);
  await expect.poll(() => popup.isClosed()).toBe(true);
  return parameters;
}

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
