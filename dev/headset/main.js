/** Runs the headset client on an emulated headset that a mouse controls. */
import {XRDevice, metaQuest3} from 'iwer';

import {attachMouseControls} from './mouseControls';

const device = new XRDevice(metaQuest3);
// A desktop browser has a WebXR runtime of its own, which finds no headset.
device.installRuntime({forceInstall: true});
device.primaryInputMode = 'hand';
attachMouseControls(device);

import('../../headset/src/main');
