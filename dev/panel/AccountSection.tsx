import { updateDeviceState } from '../device/deviceState';
import { ActionButton, OptionRow, Section } from './controls';
import { usePanel } from './panelContext';

const PLAN_OPTIONS = { Free: 'free', Pro: 'pro', 'Past due': 'past_due' };

export const AccountSection = () => {
  const { api, server, resumeApp, restartApp, runAction } = usePanel();
  const business = server?.business;

  const signIn = async (destination: string) => {
    updateDeviceState({ pendingSignIn: await api.createSession(destination) });
    restartApp();
  };

  const setPlan = (value: string) =>
    api.put(
      '/dev/plan',
      value === 'past_due'
        ? { plan: 'pro', planStatus: value }
        : { plan: value },
    );

  return (
    <Section title="Account">
      {server?.demo.logins.map(({ label, destination }) => (
        <div key={destination} role="group" aria-label={label} className="row">
          <span>
            <strong>{label}</strong>
            <small>{destination}</small>
          </span>
          <ActionButton
            isPrimary={!business}
            label="Sign in"
            action={() => signIn(destination)}
          />
        </div>
      ))}
      {business ? (
        <>
          <OptionRow
            label="Plan"
            options={PLAN_OPTIONS}
            value={
              business.planStatus === 'past_due' ? 'past_due' : business.plan
            }
            onChange={value => runAction(() => setPlan(value))}
          />
          <div className="buttons">
            {!business.payoutsEnabled && (
              <ActionButton
                label="Enable payouts"
                action={() => api.post('/dev/payouts/enable')}
              />
            )}
            <ActionButton
              label="Expire session"
              action={() => api.delete('/session').then(resumeApp)}
            />
          </div>
        </>
      ) : (
        <p>
          Or sign in on the phone with any number or e-mail address. The code
          appears under Messages.
        </p>
      )}
    </Section>
  );
};
