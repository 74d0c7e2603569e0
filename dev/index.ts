import { Root } from "@/app/Root";
import { deviceServices } from "@/services/device/deviceServices";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { createBrowserServices } from "./createBrowserServices";
import { preserveCoveredScreenLayout } from "./preserveCoveredScreenLayout";

const isBrowser = Platform.OS === "web";
const services = isBrowser ? createBrowserServices() : deviceServices;

if (isBrowser) {
	preserveCoveredScreenLayout();
}
registerRootComponent(() => createElement(Root, { services }));
