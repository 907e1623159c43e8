import { DEMO_LOGINS } from '../../demo/logins';
import Copyable from './Copyable';

const Logins = () => (
  <section>
    <h2>Test logins</h2>
    {Object.values(DEMO_LOGINS).map(login => (
      <article key={login.customerCode}>
        <h3>{login.fullName}</h3>
        <p className="hint">{login.about}</p>
        <div className="values">
          <Copyable name="Customer code" value={login.customerCode} />
          <Copyable name="Password" value={login.password} />
        </div>
      </article>
    ))}
  </section>
);

export default Logins;
