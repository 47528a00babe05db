import { registerRootComponent } from "expo";

import { App } from "@/src/app/App";
import { createStore } from "@/src/store/createStore";

import { createDevServices } from "./createDevServices";
import { FakeNotification } from "./FakeNotification";
import { DevPanel } from "./panel/DevPanel";

const services = createDevServices();
const store = createStore(services);

registerRootComponent(() => (
  <App store={store}>
    <DevPanel services={services} />
    <FakeNotification services={services} />
  </App>
));
