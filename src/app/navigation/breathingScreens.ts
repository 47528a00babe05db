// The screens that use Reanimated form one chunk. Metro loads a module that two chunks share at launch.
export { default as BreathingScreen } from "@/src/app/breathing/BreathingScreen";
export { default as SessionScreen } from "@/src/app/session/SessionScreen";
export { default as WindDownScreen } from "@/src/app/windDown/WindDownScreen";
