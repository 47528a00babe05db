export { createWebServices as createPlatformServices } from "@/src/services/web/createWebServices";
