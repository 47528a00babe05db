import { registerRootComponent } from "expo";

import { App } from "@/src/app/App";
import { createWebServices } from "@/src/services/web/createWebServices";
import { createStore } from "@/src/store/createStore";

const store = createStore(createWebServices(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App store={store} />);
