import { hide } from "expo-splash-screen";

export interface SplashScreen {
  hide(): void;
}

export const nativeSplashScreen: SplashScreen = { hide };
