import type { Vector } from "./properties";

/** Lottie's path: vertices, with in and out tangents relative to their vertex. */
export interface BezierPath {
  c: boolean;
  v: Vector[];
  i: Vector[];
  o: Vector[];
}

const NO_TANGENT: Vector = [0, 0];

function subtractVectors([x1, y1]: Vector, [x2, y2]: Vector): Vector {
  return [x1 - x2, y1 - y2];
}

/** Parses one SVG subpath that uses only the absolute commands M, L, C and Z. */
export function parsePath(pathData: string): BezierPath {
  const path: BezierPath = { c: false, v: [], i: [], o: [] };
  let previousVertex = NO_TANGENT;

  function appendVertex(vertex: Vector, inTangent: Vector): void {
    path.v.push(vertex);
    path.i.push(inTangent);
    path.o.push(NO_TANGENT);
    previousVertex = vertex;
  }

  for (const segment of pathData.split(/(?=[a-z])/i)) {
    const command = segment.charAt(0);
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0, x3 = 0, y3 = 0] = segment
      .slice(1)
      .trim()
      .split(" ")
      .map(Number);

    if (command === "M" || command === "L") {
      appendVertex([x1, y1], NO_TANGENT);
    } else if (command === "C") {
      path.o[path.o.length - 1] = subtractVectors([x1, y1], previousVertex);
      appendVertex([x3, y3], subtractVectors([x2, y2], [x3, y3]));
    } else if (command === "Z") {
      path.c = true;
    } else {
      throw new Error(`Unsupported command "${command}" in pathData "${pathData}"`);
    }
  }
  return path;
}
