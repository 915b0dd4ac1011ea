import { clampValue, type Random } from './random';
import {
  advancePlay,
  getTacticalPosition,
  KICK_OFF,
  type Play,
  type RoleProfile,
  type Vector,
} from './tactics';

export interface Player {
  role: RoleProfile;
  maxSpeedMs: number;
  /** From 0 (a gentle game) to 1 (an exceptional one). */
  intensity: number;
}

/** In metres from the centre spot, and metres per second. */
export interface Motion {
  position: Vector;
  velocity: Vector;
}

interface Action {
  target: Vector;
  speedMs: number;
  accelerationMs2: number;
  remainingSec: number;
  isDuel?: boolean;
}

interface Situation extends Motion {
  random: Random;
  player: Player;
  /** Half the length and half the width of the pitch, in metres. */
  extent: Vector;
  play: Play;
  /** Falls from 1 as the player tires. */
  stamina: number;
}

const STEPS_PER_SEC = 10;
const ARRIVAL_RADIUS_M = 1.5;
const BRAKING_MS2 = 3.6;
const STAMINA_LOSS_PER_SEC = 0.2 / 3600;

function clampToPitch({ extent }: Situation, point: Vector): Vector {
  return {
    x: clampValue(point.x, -0.94 * extent.x, 0.94 * extent.x),
    y: clampValue(point.y, -0.94 * extent.y, 0.94 * extent.y),
  };
}

/** A forward run with the ball, or a recovery run without it. */
function planFastRun(situation: Situation): Action {
  const { random, player, extent, play, position } = situation;
  const isSprint = random.drawBoolean(0.3);
  const lengthM = isSprint ? random.drawUniform(22, 40) : random.drawUniform(14, 28);
  const preferredSign = play.hasPossession ? 1 : -1;
  const hasSpace = preferredSign * position.x + lengthM * 0.8 < extent.x;
  const effort = isSprint ? random.drawUniform(0.86, 1) : random.drawUniform(0.62, 0.78);
  return {
    target: clampToPitch(situation, {
      x: position.x + (hasSpace ? preferredSign : -preferredSign) * lengthM,
      y: position.y * 0.85 + random.drawNormal(extent.y * 0.2),
    }),
    speedMs: player.maxSpeedMs * effort,
    accelerationMs2: isSprint ? 5.5 : 3.8,
    remainingSec: 8,
  };
}

/** A short, sharp movement to press an opponent or to lose one. */
function planDuel(situation: Situation): Action {
  const { random, player, position, velocity } = situation;
  const turn = random.drawUniform(0.9, 1.7) * (random.drawBoolean(0.5) ? 1 : -1);
  const angle = Math.atan2(velocity.y, velocity.x) + turn;
  return {
    target: clampToPitch(situation, {
      x: position.x + 9 * Math.cos(angle),
      y: position.y + 9 * Math.sin(angle),
    }),
    speedMs: random.drawUniform(3.1, 4.4) * (player.maxSpeedMs / 8) ** 0.5,
    accelerationMs2: 4.4,
    isDuel: true,
    remainingSec: random.drawUniform(1.8, 2.8),
  };
}

/** Standing, walking or jogging towards the tactical position, faster the further away it is. */
function planPositioning(situation: Situation): Action {
  const { random, player, extent, play, position, stamina } = situation;
  const tactical = getTacticalPosition(player.role, play);
  const target = clampToPitch(situation, {
    x: tactical.x * extent.x + random.drawNormal(7),
    y: tactical.y * extent.y + random.drawNormal(7),
  });
  const distanceM = Math.hypot(target.x - position.x, target.y - position.y);
  const isJogging = !play.isStopped && distanceM * stamina > 23 - 13 * player.intensity;
  const isStanding = !isJogging && random.drawBoolean(0.26 - 0.16 * player.intensity);
  const speedMs = isJogging ? random.drawUniform(2.1, 3.7) : random.drawUniform(0.9, 1.6);
  return {
    target,
    speedMs: isStanding ? 0 : speedMs,
    accelerationMs2: isJogging ? 2.6 : 1.6,
    remainingSec: random.drawUniform(3, 7),
  };
}

function planAction(situation: Situation, previous: Action | null): Action {
  const { random, player, play, stamina } = situation;
  const eagerness = play.isStopped ? 0 : (0.45 + player.intensity) * stamina;
  if (previous?.isDuel && random.drawBoolean(0.55 * eagerness)) {
    return planDuel(situation);
  }
  if (random.drawBoolean(0.066 * eagerness * player.role.runRate)) {
    return planFastRun(situation);
  }
  return random.drawBoolean(0.15 * eagerness) ? planDuel(situation) : planPositioning(situation);
}

function isFinished({ target, remainingSec }: Action, { position }: Motion): boolean {
  const distanceM = Math.hypot(target.x - position.x, target.y - position.y);
  return remainingSec <= 0 || distanceM < ARRIVAL_RADIUS_M;
}

/** Integrates one step. The available acceleration falls as the speed nears its maximum. */
function stepMotion({ position, velocity }: Motion, action: Action, player: Player): Motion {
  const offset = { x: action.target.x - position.x, y: action.target.y - position.y };
  const scale = action.speedMs / Math.max(Math.hypot(offset.x, offset.y), ARRIVAL_RADIUS_M);
  const change = { x: offset.x * scale - velocity.x, y: offset.y * scale - velocity.y };
  const speedMs = Math.hypot(velocity.x, velocity.y);
  const limitMs2 =
    speedMs > action.speedMs + 1.5
      ? BRAKING_MS2
      : action.accelerationMs2 * (1 - (0.75 * speedMs) / player.maxSpeedMs);
  const fraction = Math.min(1, limitMs2 / STEPS_PER_SEC / Math.hypot(change.x, change.y));
  const next = { x: velocity.x + change.x * fraction, y: velocity.y + change.y * fraction };
  return {
    velocity: next,
    position: { x: position.x + next.x / STEPS_PER_SEC, y: position.y + next.y / STEPS_PER_SEC },
  };
}

/** The true motion of `player` in one period, once a second, from 0 to `durationSec` inclusive. */
export function simulatePeriod(
  random: Random,
  player: Player,
  extent: Vector,
  period: { playedSec: number; durationSec: number },
): Motion[] {
  const { anchor } = player.role;
  let play = KICK_OFF;
  let action: Action | null = null;
  let motion: Motion = {
    position: { x: (anchor.x / 2 - 0.22) * extent.x, y: anchor.y * extent.y },
    velocity: { x: 0, y: 0 },
  };
  const motions = [motion];

  for (let second = 0; second < period.durationSec; second += 1) {
    play = advancePlay(random, play);
    const stamina = Math.max(0.5, 1 - (period.playedSec + second) * STAMINA_LOSS_PER_SEC);
    for (let step = 0; step < STEPS_PER_SEC; step += 1) {
      if (action === null || isFinished(action, motion)) {
        action = planAction({ random, player, extent, play, stamina, ...motion }, action);
      }
      motion = stepMotion(motion, action, player);
      action.remainingSec -= 1 / STEPS_PER_SEC;
    }
    motions.push(motion);
  }
  return motions;
}
