/**
 * Runs in the page, after iwer and before the client. It installs an emulated
 * headset, and reads the scene through the hook of the three.js developer tools.
 */
(() => {
  const REST_POSITION_M = {x: 0, y: -0.75, z: -0.05};
  const DRAG_STEP_COUNT = 5;
  const CIRCLE_STEP_COUNT = 8;

  const device = new window.IWER.XRDevice(window.IWER.metaQuest3);
  device.installRuntime({forceInstall: true});
  device.primaryInputMode = 'hand';
  const inputs = [device.hands, device.controllers].flatMap(Object.values);
  inputs.forEach(({position}) =>
    position.set(...Object.values(REST_POSITION_M)).add(device.position),
  );

  let scene;
  let renderer;
  window.__THREE_DEVTOOLS__ = new EventTarget();
  window.__THREE_DEVTOOLS__.addEventListener('observe', ({detail}) => {
    if (detail.isScene) {
      scene = detail;
      // Software rasterization takes about 90% of a frame, so only countDrawCalls draws.
      scene.visible = false;
    } else if (detail.isWebGLRenderer) {
      renderer = detail;
    }
  });

  const waitForFrame = () =>
    new Promise(resolve => device.activeSession.requestAnimationFrame(resolve));

  const waitUntil = async isDone => {
    while (!isDone()) {
      await waitForFrame();
    }
  };

  const listVisibleObjects = name => {
    const objects = [];
    for (const child of scene.children) {
      child.traverseVisible(object => objects.push(object));
    }
    return objects.filter(object => object.name === name);
  };

  const waitForObject = async name => {
    await waitUntil(() => listVisibleObjects(name).length > 0);
    await waitForFrame();
    return listVisibleObjects(name)[0];
  };

  const getPosition = object =>
    object.getWorldPosition(object.position.clone());

  const getFingertipPosition = side =>
    getPosition(
      scene.getObjectByName(`${side}Hand`).getObjectByName('index-finger-tip'),
    );

  const getInput = side =>
    (device.primaryInputMode === 'hand' ? device.hands : device.controllers)[
      side
    ];

  const moveFingertip = (side, destination) => {
    const {position} = getInput(side);
    const tip = getFingertipPosition(side);
    // Passing other types to the client's Vector3.add would make it allocate in the frame loop.
    position.set(
      position.x + destination.x - tip.x,
      position.y + destination.y - tip.y,
      position.z + destination.z - tip.z,
    );
    return waitForFrame();
  };

  /** Aims the right hand at the object `name` with `aimInput`, until selecting it has removed it. */
  const selectObject = async (name, aimInput) => {
    const object = await waitForObject(name);
    await aimInput(getPosition(object));
    await waitUntil(() => !listVisibleObjects(name).includes(object));
    await moveFingertip('right', REST_POSITION_M);
  };

  const aimRay = ({x, y}) => {
    getInput('right').position.set(x, y, 0).add(device.position);
    return waitForFrame();
  };

  window.wearer = {
    countObjects: name => listVisibleObjects(name).length,
    getFingertipPosition: side => ({...getFingertipPosition(side)}),
    moveFingertip,

    waitForPrompt: async text => {
      await waitForObject(text);
    },

    countDrawCalls: async () => {
      device.stereoEnabled = true;
      scene.visible = true;
      await waitForFrame();
      scene.visible = false;
      return renderer.info.render.calls;
    },

    touchObject: name =>
      selectObject(name, position => moveFingertip('right', position)),

    pointAtObject: name => selectObject(name, aimRay),

    clickObject: name =>
      selectObject(name, async position => {
        await aimRay(position);
        device.controllers.right.updateButtonValue('trigger', 1);
        await waitForFrame();
        device.controllers.right.updateButtonValue('trigger', 0);
        await waitForFrame();
        // A ray that stayed would select the object by dwell.
        await aimRay(REST_POSITION_M);
      }),

    drawCircle: async (side, radius) => {
      for (let step = 0; step < CIRCLE_STEP_COUNT; step += 1) {
        const angle = (2 * Math.PI * step) / CIRCLE_STEP_COUNT;
        await moveFingertip(side, {
          x: radius * Math.cos(angle),
          y: radius * Math.sin(angle) - 0.15,
          z: -0.45,
        });
      }
      await moveFingertip(side, REST_POSITION_M);
    },

    /** Drags the object to its target along the two equal sides of a right triangle. */
    dragObjectAroundCorner: async side => {
      const object = await waitForObject('object');
      const center = getPosition(object);
      const start = center.clone().setX(center.x + 0.002);
      const end = getPosition(await waitForObject('target'));
      const half = end.clone().sub(start).divideScalar(2);
      const perpendicular = half.clone().set(-half.y, half.x, 0);
      const corner = start.clone().add(half).add(perpendicular);

      await moveFingertip(side, start);
      await waitUntil(() => !getPosition(object).equals(center));
      for (const [from, to] of [
        [start, corner],
        [corner, end],
      ]) {
        for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
          await moveFingertip(
            side,
            from.clone().lerp(to, step / DRAG_STEP_COUNT),
          );
        }
      }
      // The last trial of a round is followed by a dialog, and no target.
      await waitUntil(() =>
        listVisibleObjects('target').every(
          target => !getPosition(target).equals(end),
        ),
      );
      await moveFingertip(side, REST_POSITION_M);
    },

    pinchFingers: async side => {
      // The client needs one frame with the open hand as its start pose.
      await waitForFrame();
      device.hands[side].updatePinchValue(1);
    },

    switchToControllers: () => {
      device.primaryInputMode = 'controller';
    },

    hideHand: side => {
      device.hands[side].connected = false;
    },

    endSession: () => device.activeSession.end(),
  };
})();
