import icon from '../icon.svg';
import Inbox from './Inbox';
import Logins from './Logins';
import PhoneSwitches from './PhoneSwitches';
import Samples from './Samples';

const Preview = () => (
  <main>
    <iframe
      className="phone"
      title="Limpida"
      src="/app.html"
      allow="camera; clipboard-write"
    />
    <aside aria-label="Preview tools">
      <header>
        <img src={icon} alt="" width={40} height={40} />
        <div>
          <h1>Limpida preview</h1>
          <p className="hint">
            Click a value to copy it. <a href="/app.html">Open the app alone</a>
          </p>
        </div>
      </header>
      <div className="column">
        <Inbox />
        <Logins />
      </div>
      <div className="column">
        <Samples />
        <PhoneSwitches />
      </div>
    </aside>
  </main>
);

export default Preview;
