import { screen } from '@testing-library/react-native';

type TestInstance = typeof screen.root;

export interface RenderReport {
  /** The components that rendered because of their own state, in tree order. */
  rootNames: string[];
  /** Every element that mounted or received new props, those inside the roots included. */
  elementCount: number;
}

/**
 * Returns a function that reports what has rendered since this call. A render creates new props
 * objects for the elements it returns, so comparing their identity needs no instrumentation.
 */
export function trackRenders(): () => RenderReport {
  const propsByInstance = new Map(getInstances().map(instance => [instance, instance.props]));

  return () => {
    const changed = new Set(
      getInstances().filter(instance => propsByInstance.get(instance) !== instance.props),
    );
    const roots = [...changed].flatMap(({ parent }) =>
      parent && !changed.has(parent) ? [parent] : [],
    );
    return { rootNames: [...new Set(roots)].map(getName), elementCount: changed.size };
  };
}

function getInstances() {
  return screen.UNSAFE_root.findAll(() => true);
}

function getName({ type }: TestInstance) {
  return typeof type === 'string' ? type : type.name;
}
