import { useEffect, useState } from 'react';
import type { Sms } from '../../simulator/sms';
import Copyable from './Copyable';

const POLL_MS = 1000;

const Inbox = () => {
  const [messages, setMessages] = useState<Sms[] | 'unreachable'>([]);

  useEffect(() => {
    const read = () =>
      fetch('/simulator/sms?limit=20')
        .then(response => response.json())
        .then(
          ({ items }) => setMessages(items),
          () => setMessages('unreachable'),
        );
    void read();
    const timer = setInterval(read, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>SMS inbox</h2>
      <div className="inbox" role="log" aria-label="SMS inbox" tabIndex={0}>
        {messages === 'unreachable' ? (
          <p className="hint empty">The development servers have stopped.</p>
        ) : (
          messages.map(({ id, to, text, code, sentAt }) => (
            <article key={id}>
              <div>
                <p>{text}</p>
                <p className="hint">
                  {to} · {new Date(sentAt).toLocaleTimeString('en-GB')}
                </p>
              </div>
              {code && <Copyable name="Code" value={code} />}
            </article>
          ))
        )}
        {messages.length === 0 && (
          <p className="hint empty">One-time codes arrive here.</p>
        )}
      </div>
    </section>
  );
};

export default Inbox;
