/** Selects an output tensor by its length, which is unique within each model and the same in every runtime. */
export function findOutputTensor(outputs: readonly Float32Array[], length: number): Float32Array {
  'worklet';
  const tensor = outputs.find((output) => output.length === length);
  if (!tensor) {
    const lengths = outputs.map((output) => output.length).join(', ');
    throw new Error(`Expected a model output of length ${length}, received lengths ${lengths}`);
  }
  return tensor;
}

export function calculateSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
