import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

// Serves SMTP on loopback and collects each e-mail as parsed by mailparser.
// The mode is 'normal', 'hang' (no answer to a recipient), 'refuse' or 'nonsense'.
export async function startFakeSmtpServer() {
  let mode = 'normal';
  const receivedEmails = [];
  const refusedAddresses = new Set();
  const resumeCallbacks = [];

  function handleRecipient(recipient, session, callback) {
    if (mode === 'hang') {
      resumeCallbacks.push(() => handleRecipient(recipient, session, callback));
    } else if (mode === 'refuse' || refusedAddresses.has(recipient.address)) {
      callback(new Error('Mailbox unavailable'));
    } else if (mode === 'nonsense') {
      callback(
        Object.assign(new Error('<html>'), { responseCode: 'HTTP/1.1' }),
      );
    } else {
      callback();
    }
  }

  function handleData(stream, session, callback) {
    simpleParser(stream).then(email => {
      receivedEmails.push(email);
      callback();
    }, callback);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: handleRecipient,
    onData: handleData,
  });
  // A client that times out or is killed resets its connection.
  smtpServer.on('error', () => {});
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    receivedEmails,
    refusedAddresses,
    getHangingCount: () => resumeCallbacks.length,
    // Hanging conversations continue in the new mode.
    setMode(newMode) {
      mode = newMode;
      resumeCallbacks.splice(0).forEach(resume => resume());
    },
    stopServer: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
