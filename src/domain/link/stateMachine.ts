/** For each status, the events that it reacts to. An unlisted event changes nothing. */
export type TransitionTable<State extends { status: string }, Event extends { type: string }> = {
  [Status in State['status']]: {
    [Type in Event['type']]?: (
      state: State & { status: Status },
      event: Event & { type: Type },
    ) => State;
  };
};

export function applyTransition<State extends { status: string }, Event extends { type: string }>(
  table: TransitionTable<State, Event>,
  state: State,
  event: Event,
): State {
  const transition = table[state.status as State['status']][event.type as Event['type']];
  return transition ? transition(state, event) : state;
}
