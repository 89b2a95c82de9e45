import { render } from '@testing-library/react-native';
import { App } from '../App';
import { writeCredentials } from '../src/storage/credentials';
import { openUserStore } from '../src/storage/userStorage';
import { LocalState } from '../src/sync/localState';
import type { Mutation } from '../src/sync/mutations';
import { buildAccount } from './builders';
import { createFakeAdapters } from './fakes';

/** Renders the whole app offline and signed in, with `mutations` already queued. */
export async function renderApp(
  mutations: Mutation[] = [],
  adapters = createFakeAdapters(),
  user = buildAccount(),
) {
  adapters.device.setOnline(false);
  await writeCredentials(adapters.secrets, {
    user,
    accessToken: 'access',
    refreshToken: 'refresh',
  });
  const state = await LocalState.load(await openUserStore(adapters, user.id));
  await state.updateQueue(() => mutations);
  render(<App adapters={adapters} />);
  return adapters;
}
