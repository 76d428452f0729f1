import { FAKE_BILLING_STATES } from '../fakeBilling';
import { SelectField } from './SelectField';

const OUTPUT_TYPES = ['wired', 'usb', 'bluetooth', 'speaker'];

export function FakeControls({ getAdapters }) {
  const setRoute = (changes) => getAdapters().audioRoute.setRoute(changes);

  return (
    <>
      <fieldset>
        <legend>Audio</legend>
        <SelectField label="Output" options={OUTPUT_TYPES} onChange={(outputType) => setRoute({ outputType })} />
        <label>
          Mono
          <input type="checkbox" onChange={(event) => setRoute({ isMono: event.target.checked })} />
        </label>
        <button onClick={() => getAdapters().audioSession.interrupt()}>Incoming call</button>
        <button onClick={() => getAdapters().audioSession.stopFromLockScreen()}>Stop from the lock screen</button>
      </fieldset>
      <fieldset>
        <legend>Billing</legend>
        <SelectField
          label="Store"
          options={FAKE_BILLING_STATES}
          onChange={(state) => getAdapters().billing.setState(state)}
        />
      </fieldset>
    </>
  );
}
