import { describePushSender } from '../../../tests/contracts/pushSender';
import { signUp } from '../../../tests/support/accounts';
import { listen } from '../../../tests/support/sockets';
import { useTestServer } from '../../../tests/support/TestServer';
import { SocketPushSender } from './SocketPushSender';

const server = useTestServer();

describePushSender('The socket sender', {
  sender: () => new SocketPushSender(server.services.sockets),
  async newDevice() {
    const member = await signUp(server);
    const { heard } = await listen(server, member);
    return { userId: member.id, received: () => heard.map(entry => entry.payload) };
  },
});
