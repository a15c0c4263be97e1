import { CholeskyDecomposition, Matrix } from 'ml-matrix';

const MAXIMUM_ITERATIONS = 12;
const DIFFERENCE_STEP = 1e-5;
const CONVERGED_STEP_NORM = 1e-3;

export interface LeastSquaresFit {
  parameters: number[];
  /** Variance of each parameter, given residuals that are scaled to unit variance. */
  variances: number[];
}

/**
 * Minimises the squared residuals by Gauss-Newton iteration with a numerical Jacobian.
 * Returns null when the residuals do not determine the parameters.
 */
export function fitLeastSquares(
  calculateResiduals: (parameters: number[]) => number[],
  initialParameters: number[],
): LeastSquaresFit | null {
  let parameters = initialParameters;
  for (let iteration = 1; ; iteration += 1) {
    const residuals = calculateResiduals(parameters);
    const gradients = new Matrix(
      parameters.map((_, shiftedIndex, current) =>
        calculateResiduals(
          current.map((value, index) => (index === shiftedIndex ? value + DIFFERENCE_STEP : value)),
        ),
      ),
    )
      .subRowVector(residuals)
      .div(DIFFERENCE_STEP);
    const normalMatrix = gradients.mmul(gradients.transpose());
    // A matrix that holds NaN is not symmetric, and the decomposition would throw.
    if (!normalMatrix.isSymmetric()) return null;
    const decomposition = new CholeskyDecomposition(normalMatrix);
    if (!decomposition.isPositiveDefinite()) return null;

    const step = decomposition.solve(gradients.mmul(Matrix.columnVector(residuals)));
    parameters = Matrix.columnVector(parameters).sub(step).to1DArray();
    if (step.norm() < CONVERGED_STEP_NORM || iteration === MAXIMUM_ITERATIONS) {
      return { parameters, variances: decomposition.solve(Matrix.eye(parameters.length)).diag() };
    }
  }
}
