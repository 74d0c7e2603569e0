import { Root } from "@/app/Root";
import { deviceServices } from "@/services/device/deviceServices";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { createBrowserServices } from "./createBrowserServices";

const services = Platform.OS === "web" ? createBrowserServices() : deviceServices;

registerRootComponent(() => createElement(Root, { services }));
