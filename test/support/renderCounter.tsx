import { render } from '@testing-library/react-native';
import { Component, Profiler } from 'react';
import { FivebarRoot } from '../../apps/fivebar/src/FivebarRoot';
import { flushPromises } from './renderFivebar';

// React has no public API that lists rendered components, so this reads fibers as DevTools does.
const PERFORMED_WORK_FLAG = 1;
// Function, class, forwardRef and simple memo components.
const COMPONENT_TAGS = new Set([0, 1, 11, 15]);

function getComponentName({ type }) {
  return type.displayName ?? type.name ?? type.render.name;
}

function collectRenderedNames(parent, names = []) {
  // React reuses the child fibers of a subtree that it skipped, with their earlier flags.
  if (parent.child === parent.alternate?.child) return names;
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    if (COMPONENT_TAGS.has(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
      names.push(getComponentName(fiber));
    }
    collectRenderedNames(fiber, names);
  }
  return names;
}

class RenderCounter extends Component {
  handleCommit = () => {
    let fiber = this._reactInternals;
    while (fiber.return) fiber = fiber.return;
    this.props.onCommit(collectRenderedNames(fiber.stateNode.current));
  };

  render() {
    return (
      <Profiler id="app" onRender={this.handleCommit}>
        {this.props.children}
      </Profiler>
    );
  }
}

/**
 * Launches the app on services. recordCommits(action) returns one array per React commit during
 * action, with the name of each component that rendered, including those of React Native.
 * The profiler slows rendering, so timings need a separate launch.
 */
export async function launchWithRenderCounter(services) {
  const commits = [];
  render(
    <RenderCounter onCommit={(names) => commits.push(names)}>
      <FivebarRoot services={services} />
    </RenderCounter>,
  );
  await flushPromises();

  return {
    async recordCommits(action) {
      commits.length = 0;
      await action();
      await flushPromises();
      return [...commits];
    },
  };
}
