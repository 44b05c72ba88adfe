import { advanceTime, TestPhone } from '../../test/TestPhone';

/** Signs in on a phone whose later keychain writes take a second. */
async function signInWithSlowKeychain() {
  const phone = new TestPhone();
  const session = await phone.signIn();
  const { keychain } = phone.runtime.native;
  const { setSecret } = keychain;
  keychain.setSecret = async (name, value) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await setSecret(name, value);
  };
  return { phone, session };
}

test('a renewal that is being saved does not undo a sign-out', async () => {
  const { phone } = await signInWithSlowKeychain();
  phone.runtime.session.refresh();
  await advanceTime();

  phone.runtime.session.signOut();
  await advanceTime(5000);

  expect(phone.getState().session.account).toBeUndefined();
});

test('a refusal of the old token does not expire the session of a password change', async () => {
  const { phone, session } = await signInWithSlowKeychain();
  phone.server.refuse('GET /vehicles', 401, 'unauthenticated');
  phone.runtime.session.start({ ...session, token: 'new-token' });

  await expect(phone.runtime.http.get('/vehicles')).rejects.toThrow('unauthenticated');
  await advanceTime(5000);

  expect(phone.getState().session.account.status).toBe('active');
});
