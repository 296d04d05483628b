// A real SMTP listener on loopback. Prints its port, then one JSON line per accepted mail.
// Usage: node smtp-listener.mjs <none|starttls|tls> <key file> <certificate file>
import { readFileSync } from "node:fs";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const [security, keyPath, certificatePath] = process.argv.slice(2);
const replyCodesByRecipient = {
  "unknown@example.com": 550,
  "greylisted@example.com": 451,
};

const server = new SMTPServer({
  secure: security === "tls",
  disabledCommands: security === "none" ? ["STARTTLS", "AUTH"] : [],
  disableReverseLookup: true,
  key: readFileSync(keyPath),
  cert: readFileSync(certificatePath),
  onAuth({ username, password }, _session, callback) {
    if (password === "smtp-password") callback(null, { user: username });
    else callback(new Error("Invalid password"));
  },
  onRcptTo({ address }, _session, callback) {
    const responseCode = replyCodesByRecipient[address];
    callback(responseCode && Object.assign(new Error(address), { responseCode }));
  },
  async onData(stream, session, callback) {
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    const source = await text(stream);
    console.log(JSON.stringify({ recipients, is_encrypted: session.secure, source }));
    callback();
  },
});

// A client that distrusts the certificate aborts the handshake; the listener keeps running.
server.on("error", (error) => console.error(error.message));
server.listen(0, "127.0.0.1", () => console.log(server.server.address().port));
