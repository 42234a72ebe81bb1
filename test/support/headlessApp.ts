import { getReadingMs } from '@domain/match/clock';
import { liveScreenChanged, roleChanged } from '@state/app/appSlice';
import { createAppContext } from '@state/context';
import { pairingRequested } from '@state/link/controller/controllerSlice';
import { matchActionRequested, matchStartRequested } from '@state/scoring/scoringSlice';
import { createAppStore } from '@state/store';

import { createSampleSetup } from '../../dev/matchPlayer';
import { PASSCODE } from './testServices';

const SCREEN_ROLES = { Board: 'singleDevice', Controller: 'controller', Display: 'display' };

/** The shipped store, storage and link, without screens. */
export class HeadlessApp {
  constructor(services, contextOverrides = {}) {
    this.services = services;
    this.contextOverrides = contextOverrides;
    this.start();
  }

  start() {
    this.context = { ...createAppContext(this.services), ...this.contextOverrides };
    this.store = createAppStore(this.context);
    // As the navigator does when it opens the restored role's screen.
    const screen = Object.keys(SCREEN_ROLES).find(
      name => SCREEN_ROLES[name] === this.state.app.role,
    );
    this.dispatch(liveScreenChanged(screen ?? null));
  }

  stop() {
    this.store.stop();
  }

  restart() {
    this.stop();
    this.start();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  get state() {
    return this.store.getState();
  }

  get storage() {
    return this.context.storage;
  }

  /** The match that this app scores. */
  get match() {
    return this.state.scoring.snapshot?.match ?? null;
  }

  /** The match that this app shows as a display. */
  get shownMatch() {
    return this.state.displayBoard.board.match;
  }

  get controllerLink() {
    return this.state.controller.link;
  }

  get displayLink() {
    return this.state.display.link;
  }

  get passcode() {
    return this.displayLink.passcode ?? null;
  }

  get comparison() {
    return this.state.comparison.progress;
  }

  get hornCount() {
    return this.services.outputs.sounds.filter(name => name === 'horn').length;
  }

  readClockMs() {
    const { match, clockOffsetMs } = this.state.displayBoard.board;
    return getReadingMs(match ?? this.match, this.context.clock.getNowMs() - clockOffsetMs);
  }

  openScreen(screen) {
    if (screen !== 'Pair') {
      this.dispatch(roleChanged(SCREEN_ROLES[screen] ?? null));
    }
    this.dispatch(liveScreenChanged(screen));
  }

  startMatch(sport = 'basketball', setupOverrides = {}) {
    this.dispatch(
      matchStartRequested({ ...createSampleSetup(sport), mode: 'paired', ...setupOverrides }),
    );
  }

  applyAction(action) {
    this.dispatch(matchActionRequested(action));
  }

  addPoints(side, delta = 1) {
    this.applyAction({ type: 'point', side, delta });
  }

  async setTeamPhoto(side, base64) {
    const { photoUri } = await this.storage.photos.importPhoto(base64);
    const { home, away } = this.match;
    this.applyAction({ type: 'editTeams', home, away, [side]: { ...this.match[side], photoUri } });
    return photoUri;
  }

  requestPairing(address, passcode = PASSCODE) {
    this.dispatch(pairingRequested({ addresses: [address], passcode }));
  }

  /** Resolves to the time at which `predicate` first holds. For apps on real time. */
  waitUntil(predicate) {
    return new Promise(resolve => {
      const checkPredicate = () => {
        if (predicate(this.state)) {
          unsubscribe();
          resolve(performance.now());
        }
      };
      const unsubscribe = this.store.subscribe(checkPredicate);
      checkPredicate();
    });
  }
}
