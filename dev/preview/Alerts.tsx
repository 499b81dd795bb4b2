import { ANSWERS } from "../../src/models/ReminderEvent";
import type { FakeWatch } from "../watch.fake";

/** What the wearer would feel, and find in the notification tray. */
export function Alerts({
  watch: { haptics, notifier, device },
}: {
  watch: FakeWatch;
}) {
  const { showing } = notifier;
  return (
    <>
      <output
        key={haptics.pulses}
        className={haptics.pulses > 0 ? "pulses felt" : "pulses"}
      >
        Pulses: {haptics.pulses}
      </output>
      {showing && (
        <section className="notification" aria-label="Notification">
          {showing.title}: {showing.body} (
          {showing.vibrate ? "vibrates" : "quiet"})
          <div className="chips">
            {ANSWERS.map((answer) => (
              <button
                key={answer}
                onClick={() => {
                  notifier.answer(showing.id, answer);
                  device.returnToApp();
                }}
              >
                {showing.labels[answer]}
              </button>
            ))}
          </div>
        </section>
      )}
    </>
  );
}
