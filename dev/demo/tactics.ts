import { clampValue, type Random } from './random';

/** `x` points at the opponents' goal and `y` to the left. */
export interface Vector {
  x: number;
  y: number;
}

export interface RoleProfile {
  /** The position while the ball is on the centre spot. Both axes span -1 to 1. */
  anchor: Vector;
  /** The fraction of the ball's displacement that the player follows. */
  ballTracking: Vector;
  /** Relative frequency of fast runs. */
  runRate: number;
}

export const ROLES = {
  centreBack: { anchor: { x: -0.4, y: 0.2 }, ballTracking: { x: 0.5, y: 0.42 }, runRate: 0.65 },
  fullBack: { anchor: { x: -0.22, y: -0.6 }, ballTracking: { x: 0.6, y: 0.4 }, runRate: 1 },
  midfielder: { anchor: { x: 0.02, y: -0.24 }, ballTracking: { x: 0.62, y: 0.62 }, runRate: 0.95 },
  winger: { anchor: { x: 0.2, y: 0.6 }, ballTracking: { x: 0.6, y: 0.45 }, runRate: 1.2 },
  striker: { anchor: { x: 0.36, y: 0 }, ballTracking: { x: 0.48, y: 0.5 }, runRate: 1.1 },
} satisfies Record<string, RoleProfile>;

export type Role = keyof typeof ROLES;

/** The state of the game that the player reacts to. */
export interface Play {
  /** Both axes span -1 to 1. */
  ball: Vector;
  hasPossession: boolean;
  /** True while the ball is out of play. */
  isStopped: boolean;
  remainingSec: number;
}

export const KICK_OFF: Play = {
  ball: { x: 0, y: 0 },
  hasPossession: true,
  isStopped: false,
  remainingSec: 3,
};

/** Advances the game by 1 s: a sequence of passes, turnovers and stoppages. */
export function advancePlay(random: Random, play: Play): Play {
  if (play.remainingSec > 1) {
    return { ...play, remainingSec: play.remainingSec - 1 };
  }
  const x = play.ball.x + (play.hasPossession ? 0.1 : -0.1) + random.drawNormal(0.17);
  const y = play.ball.y * 0.85 + random.drawNormal(0.33);
  const isOut = Math.abs(x) > 1 || Math.abs(y) > 1;
  const isStopped = !play.isStopped && (isOut || random.drawBoolean(0.03));
  const isTurnover = isOut || random.drawBoolean(0.13);
  return {
    ball: { x: clampValue(x, -0.9, 0.9), y: clampValue(y, -0.9, 0.9) },
    hasPossession: play.hasPossession !== isTurnover,
    isStopped,
    remainingSec: isStopped ? random.drawUniform(8, 28) : random.drawUniform(2, 5),
  };
}

/** Where `role` should stand during `play`, on axes that span -1 to 1. */
export function getTacticalPosition(role: RoleProfile, play: Play): Vector {
  // A team pushes up and spreads out with the ball, and drops and narrows without it.
  const depth = play.hasPossession ? 0.08 : -0.1;
  const width = play.hasPossession ? 1.15 : 0.8;
  return {
    x: role.anchor.x + play.ball.x * role.ballTracking.x + depth,
    y: role.anchor.y * width + play.ball.y * role.ballTracking.y,
  };
}
