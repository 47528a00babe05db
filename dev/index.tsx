import { createDevServices } from "./createDevServices";
import { FakeNotification } from "./FakeNotification";
import { DevPanel } from "./panel/DevPanel";
import { registerApp } from "./platform";

const services = createDevServices();

registerApp(
  services,
  <>
    <DevPanel services={services} />
    <FakeNotification services={services} />
  </>,
);
