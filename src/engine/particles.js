"worklet";

import { getRandomInRange } from "./random";
import { STEP_SECONDS } from "./timestep";

export const PARTICLE_COUNT = 16;

const LIFETIME_SECONDS = 0.45;

// The pool has its own generator, so effects never change the course of a game.
export const createParticlePool = () => ({
  randomState: 1,
  nextIndex: 0,
  particles: Array.from({ length: PARTICLE_COUNT }, () => ({
    x: 0,
    y: 0,
    velocityX: 0,
    velocityY: 0,
    life: 0,
    color: "#FFFFFF",
  })),
});

/** Reuses the oldest `count` particles; `speed` is in game units a second. */
export const emitParticles = (pool, { x, y, count, speed, color }) => {
  const startAngle = getRandomInRange(pool, 0, 2 * Math.PI);
  for (let index = 0; index < count; index += 1) {
    const angle = startAngle + (2 * Math.PI * index) / count;
    const particleSpeed = speed * getRandomInRange(pool, 0.6, 1);
    pool.particles[pool.nextIndex] = {
      x,
      y,
      velocityX: Math.cos(angle) * particleSpeed,
      velocityY: Math.sin(angle) * particleSpeed,
      life: 1,
      color,
    };
    pool.nextIndex = (pool.nextIndex + 1) % PARTICLE_COUNT;
  }
};

export const advanceParticles = (pool) => {
  for (let index = 0; index < PARTICLE_COUNT; index += 1) {
    const particle = pool.particles[index];
    if (particle.life > 0) {
      particle.x += particle.velocityX * particle.life * STEP_SECONDS;
      particle.y += particle.velocityY * particle.life * STEP_SECONDS;
      particle.life = Math.max(
        0,
        particle.life - STEP_SECONDS / LIFETIME_SECONDS
      );
    }
  }
};
