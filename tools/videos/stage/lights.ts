import { DirectionalLight, Group, HemisphereLight, type Vector3 } from 'three';

const SHADOW_HALF_EXTENT_M = 1.6;

/** Key, rim and fill lights that turn with the camera. In the rig, x points at the camera. */
export function createLights() {
    const key = new DirectionalLight('#fff3e6', 2.3);
    key.position.set(3.2, -2.8, 4);

    const rim = new DirectionalLight('#b8e6ff', 2.2);
    rim.position.set(-3, 3.5, 2);

    // A steep light of its own keeps the shadow close to the skates.
    const overhead = new DirectionalLight('#ffffff', 0.25);
    overhead.position.set(1, -2.2, 6);
    overhead.castShadow = true;
    overhead.shadow.mapSize.set(448, 448);
    overhead.shadow.radius = 4;
    overhead.shadow.camera.left = overhead.shadow.camera.bottom = -SHADOW_HALF_EXTENT_M;
    overhead.shadow.camera.right = overhead.shadow.camera.top = SHADOW_HALF_EXTENT_M;

    const rig = new Group().add(key, rim, overhead);
    key.target = rim.target = overhead.target = rig;

    const fill = new HemisphereLight('#e3edff', '#7f9fc4', 1.15);
    fill.position.set(0, 0, 1);

    return {
        group: new Group().add(rig, fill),
        aim(target: Vector3, cameraPosition: Vector3) {
            rig.position.set(target.x, target.y, 0);
            rig.rotation.z = Math.atan2(cameraPosition.y - target.y, cameraPosition.x - target.x);
        },
    };
}
