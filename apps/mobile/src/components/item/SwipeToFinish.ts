export { GestureHandlerRootView as SwipeRoot } from "react-native-gesture-handler";

export { SwipeGesture as SwipeToFinish } from "./SwipeGesture";
