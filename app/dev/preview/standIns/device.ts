import { FakeDevice } from "../../../test/fakes/FakeDevice";
import type { PreviewOptions } from "../options";

/** A hidden tab is the app in the background. */
export function createDevice(options: PreviewOptions): FakeDevice {
  const device = new FakeDevice();
  device.languageTag = options.language ?? navigator.language;
  device.textScale = options.textScale;

  const reportConnectivity = () =>
    device.setOnline(options.network === "online" && navigator.onLine);
  reportConnectivity();
  addEventListener("online", reportConnectivity);
  addEventListener("offline", reportConnectivity);
  document.addEventListener("visibilitychange", () =>
    device.setLifecycle(document.hidden ? "background" : "active"),
  );
  return device;
}
