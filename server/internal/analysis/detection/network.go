package detection

import (
	"fmt"
	"os"
	"slices"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

// runtimeMutex guards ONNX Runtime's environment, of which a process has one.
var runtimeMutex sync.Mutex

func initializeRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	// DisableTelemetry would come too late for the runtime's first event.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return fmt.Errorf("disable ONNX Runtime telemetry: %w", err)
	}
	if libraryPath == "" {
		libraryPath = "libonnxruntime.so"
	}
	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(ort.WithLogLevelError()); err != nil {
		return fmt.Errorf("load ONNX Runtime (set ONNXRUNTIME_LIBRARY_PATH to its library): %w", err)
	}
	return nil
}

// network is a model with one float32 input and one float32 output.
type network struct {
	session *ort.DynamicAdvancedSession
}

func loadNetwork(model []byte, inputName, outputName string) (*network, error) {
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, fmt.Errorf("create session options: %w", err)
	}
	defer destroy(options)
	// The views run in parallel instead, so results do not depend on the number of cores.
	if err := options.SetIntraOpNumThreads(1); err != nil {
		return nil, fmt.Errorf("set thread count: %w", err)
	}
	session, err := ort.NewDynamicAdvancedSessionWithONNXData(model, []string{inputName}, []string{outputName}, options)
	if err != nil {
		return nil, fmt.Errorf("load model with input %q: %w", inputName, err)
	}
	return &network{session: session}, nil
}

func (n *network) run(values []float32, shape ...int64) ([]float32, error) {
	input, err := ort.NewTensor(ort.NewShape(shape...), values)
	if err != nil {
		return nil, fmt.Errorf("create tensor of shape %v: %w", shape, err)
	}
	defer destroy(input)
	outputs := make([]ort.Value, 1)
	if err := n.session.Run([]ort.Value{input}, outputs); err != nil {
		return nil, fmt.Errorf("run model on shape %v: %w", shape, err)
	}
	defer destroy(outputs[0])
	return slices.Clone(outputs[0].(*ort.Tensor[float32]).GetData()), nil
}

// destroy frees native memory. It can fail only for an object that is already freed.
func destroy(object interface{ Destroy() error }) { _ = object.Destroy() }
