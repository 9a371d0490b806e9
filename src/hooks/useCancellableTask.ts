export { useTask as useCancellableTask } from "./useTask";
