import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Root } from "@/app/Root";
import { deviceServices } from "@/services/device/deviceServices";

registerRootComponent(() => createElement(Root, { services: deviceServices }));
