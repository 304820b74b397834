import axelPoster from '../../assets/posters/axel.jpg';
import backwardCrossoversPoster from '../../assets/posters/backward_crossovers.jpg';
import bunnyHopPoster from '../../assets/posters/bunny_hop.jpg';
import edgeGlidePoster from '../../assets/posters/edge_glide.jpg';
import flipPoster from '../../assets/posters/flip.jpg';
import forwardCrossoversPoster from '../../assets/posters/forward_crossovers.jpg';
import forwardStrokingPoster from '../../assets/posters/forward_stroking.jpg';
import forwardSwizzlesPoster from '../../assets/posters/forward_swizzles.jpg';
import hockeyStopPoster from '../../assets/posters/hockey_stop.jpg';
import loopPoster from '../../assets/posters/loop.jpg';
import lutzPoster from '../../assets/posters/lutz.jpg';
import mohawkPoster from '../../assets/posters/mohawk.jpg';
import salchowPoster from '../../assets/posters/salchow.jpg';
import slalomPoster from '../../assets/posters/slalom.jpg';
import snowplowStopPoster from '../../assets/posters/snowplow_stop.jpg';
import tStopPoster from '../../assets/posters/t_stop.jpg';
import threeTurnPoster from '../../assets/posters/three_turn.jpg';
import toeLoopPoster from '../../assets/posters/toe_loop.jpg';
import twoFootSpinPoster from '../../assets/posters/two_foot_spin.jpg';
import twoFootTurnPoster from '../../assets/posters/two_foot_turn.jpg';
import uprightSpinPoster from '../../assets/posters/upright_spin.jpg';
import waltzJumpPoster from '../../assets/posters/waltz_jump.jpg';
import axelVideo from '../../assets/videos/axel.mp4';
import backwardCrossoversVideo from '../../assets/videos/backward_crossovers.mp4';
import bunnyHopVideo from '../../assets/videos/bunny_hop.mp4';
import edgeGlideVideo from '../../assets/videos/edge_glide.mp4';
import flipVideo from '../../assets/videos/flip.mp4';
import forwardCrossoversVideo from '../../assets/videos/forward_crossovers.mp4';
import forwardStrokingVideo from '../../assets/videos/forward_stroking.mp4';
import forwardSwizzlesVideo from '../../assets/videos/forward_swizzles.mp4';
import hockeyStopVideo from '../../assets/videos/hockey_stop.mp4';
import loopVideo from '../../assets/videos/loop.mp4';
import lutzVideo from '../../assets/videos/lutz.mp4';
import mohawkVideo from '../../assets/videos/mohawk.mp4';
import salchowVideo from '../../assets/videos/salchow.mp4';
import slalomVideo from '../../assets/videos/slalom.mp4';
import snowplowStopVideo from '../../assets/videos/snowplow_stop.mp4';
import tStopVideo from '../../assets/videos/t_stop.mp4';
import threeTurnVideo from '../../assets/videos/three_turn.mp4';
import toeLoopVideo from '../../assets/videos/toe_loop.mp4';
import twoFootSpinVideo from '../../assets/videos/two_foot_spin.mp4';
import twoFootTurnVideo from '../../assets/videos/two_foot_turn.mp4';
import uprightSpinVideo from '../../assets/videos/upright_spin.mp4';
import waltzJumpVideo from '../../assets/videos/waltz_jump.mp4';
import type { TechniqueId } from './terms';

/** Metro asset ids of a 960 × 720 video and of its poster. */
interface Demonstration {
    video: number;
    poster: number;
}

const DEMONSTRATIONS: Record<TechniqueId, Demonstration> = {
    forward_stroking: { video: forwardStrokingVideo, poster: forwardStrokingPoster },
    forward_swizzles: { video: forwardSwizzlesVideo, poster: forwardSwizzlesPoster },
    slalom: { video: slalomVideo, poster: slalomPoster },
    forward_crossovers: { video: forwardCrossoversVideo, poster: forwardCrossoversPoster },
    backward_crossovers: { video: backwardCrossoversVideo, poster: backwardCrossoversPoster },
    edge_glide: { video: edgeGlideVideo, poster: edgeGlidePoster },
    snowplow_stop: { video: snowplowStopVideo, poster: snowplowStopPoster },
    t_stop: { video: tStopVideo, poster: tStopPoster },
    hockey_stop: { video: hockeyStopVideo, poster: hockeyStopPoster },
    two_foot_turn: { video: twoFootTurnVideo, poster: twoFootTurnPoster },
    three_turn: { video: threeTurnVideo, poster: threeTurnPoster },
    mohawk: { video: mohawkVideo, poster: mohawkPoster },
    two_foot_spin: { video: twoFootSpinVideo, poster: twoFootSpinPoster },
    upright_spin: { video: uprightSpinVideo, poster: uprightSpinPoster },
    bunny_hop: { video: bunnyHopVideo, poster: bunnyHopPoster },
    waltz_jump: { video: waltzJumpVideo, poster: waltzJumpPoster },
    salchow: { video: salchowVideo, poster: salchowPoster },
    toe_loop: { video: toeLoopVideo, poster: toeLoopPoster },
    loop: { video: loopVideo, poster: loopPoster },
    flip: { video: flipVideo, poster: flipPoster },
    lutz: { video: lutzVideo, poster: lutzPoster },
    axel: { video: axelVideo, poster: axelPoster },
};

export function getDemonstration(techniqueId: TechniqueId): Demonstration {
    return DEMONSTRATIONS[techniqueId];
}
