// An edit that the rules forbid. Its message is written for the animator.
export default class Refusal extends Error {}
