import { registerRootComponent } from "expo";

import { App } from "@/src/app/App";
import { createNativeServices } from "@/src/services/native/createNativeServices";
import { createStore } from "@/src/store/createStore";

// The store exists at module scope because notification and background events arrive without a UI.
const store = createStore(createNativeServices(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App store={store} />);
