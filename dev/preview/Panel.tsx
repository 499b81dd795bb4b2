import { sampleStores } from "../sampleData";
import type { FakeWatch } from "../watch.fake";
import { WRISTS } from "../wrists";
import { Group, Switch } from "./controls";
import { Faults } from "./Faults";
import { writeSavedData } from "./savedData";
import { DISPLAYS, type Scene } from "./scene";

const WRIST_OPTIONS = {
  "Pose 1": "left/left",
  "Near Pose 1": "nearLeftLeft",
  "Pose 2": "left/right",
  "Pose 3": "right/left",
  "Pose 4": "right/right",
  "Another pose": "other",
  Moving: "moving",
  "Sensor silent": "silent",
} as const;

interface Props {
  watch: FakeWatch;
  scene: Scene;
  onChange: (change: Partial<Scene>) => void;
}

function restartWith(stored: Record<string, string>) {
  writeSavedData(stored);
  location.reload();
}

export function Panel({ watch, scene, onChange }: Props) {
  const { device, motion, notifier } = watch;

  return (
    <aside className="panel" aria-label="Stand-ins">
      <Switch
        name="Wrist"
        options={WRIST_OPTIONS}
        value={scene.wrist}
        onChange={(wrist) => {
          motion.hold(WRISTS[wrist]);
          onChange({ wrist });
        }}
      />
      <Switch
        name="Speed"
        options={{ "×1": 1, "×10": 10, "×60": 60 }}
        value={scene.speed}
        onChange={(speed) => onChange({ speed })}
      />
      <Switch
        name="App"
        options={{ "In front": true, "Not in front": false }}
        value={device.inFront}
        onChange={(inFront) =>
          inFront ? device.returnToApp() : device.leaveApp()
        }
      />
      <Switch
        name="Watch"
        options={{ Worn: true, "Taken off": false }}
        value={device.worn}
        onChange={(worn) => (device.worn = worn)}
      />
      {Object.entries({ Motion: motion, Notifications: notifier }).map(
        ([name, gate]) => (
          <Switch
            key={name}
            name={name}
            options={{ Allowed: "granted", Denied: "denied" }}
            value={gate.access}
            onChange={(access) => {
              gate.access = access;
              // The wearer comes back from system settings.
              device.returnToApp();
            }}
          />
        ),
      )}
      <Switch
        name="Display"
        options={DISPLAYS}
        value={scene.display}
        onChange={(display) => {
          device.round = display.round;
          onChange({ display });
        }}
      />
      <Switch
        name="Text"
        options={{ Normal: false, Largest: true }}
        value={scene.largeText}
        onChange={(largeText) => onChange({ largeText })}
      />
      <Switch
        name="System"
        options={{ English: "en", Chinese: "zh" }}
        value={device.language}
        onChange={(language) => {
          device.language = language;
          device.returnToApp();
        }}
      />
      <Faults watch={watch} />
      <Group name="Replace data">
        <button onClick={() => restartWith(sampleStores.usual())}>
          Sample history
        </button>
        <button onClick={() => restartWith(sampleStores.fullest())}>
          Fullest store
        </button>
        <button onClick={() => restartWith({})}>Fresh install</button>
      </Group>
      <Group name="Side button">
        <button onClick={() => device.pressBack()}>Go back</button>
      </Group>
    </aside>
  );
}
