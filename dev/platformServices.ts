export { createNativeServices as createPlatformServices } from "@/src/services/native/createNativeServices";
