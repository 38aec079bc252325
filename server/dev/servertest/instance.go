package servertest

import (
	"context"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"

	"hahlo/server/dev/teststore"
	"hahlo/server/internal/app"
	"hahlo/server/internal/config"
	"hahlo/server/internal/pipeline"
)

// The roles of an Instance.
const (
	RoleAPI = "api"
	// RoleWorker follows the Script in each video instead of analysing it.
	RoleWorker = "worker"
	// RoleRealWorker runs the real analysis.
	RoleRealWorker = "real-worker"
)

// Instance is one run of app.Run.
type Instance struct {
	// Stop shuts the instance down gracefully and waits for it.
	Stop func()

	server     *Server
	log        *os.File
	exited     chan struct{}
	metricsURL string
}

// StartInstance runs roles in this process.
func (s *Server) StartInstance(roles ...string) *Instance {
	s.t.Helper()
	instance := s.newInstance()
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		defer close(instance.exited)
		if err := runRoles(ctx, s.Environment, roles, instance.log); err != nil {
			s.t.Errorf("run %v: %v", roles, err)
		}
	}()
	instance.waitUntilListening(roles, cancel)
	return instance
}

// ReadLog returns everything that the instance has logged.
func (i *Instance) ReadLog() string {
	content, err := os.ReadFile(i.log.Name())
	RequireNoError(i.server.t, err)
	return string(content)
}

// ReadMetric returns the value of a Prometheus series, written with its labels, or 0 without it.
func (i *Instance) ReadMetric(series string) float64 {
	response, err := sendRequest(i.server.t, i.metricsURL, Request{Method: "GET", Path: "/metrics"})
	RequireNoError(i.server.t, err)
	for line := range strings.Lines(string(response.Body)) {
		if text, isMatch := strings.CutPrefix(line, series+" "); isMatch {
			value, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
			RequireNoError(i.server.t, err)
			return value
		}
	}
	return 0
}

func (s *Server) newInstance() *Instance {
	log, err := os.Create(filepath.Join(s.t.TempDir(), "server.log"))
	RequireNoError(s.t, err)
	instance := &Instance{server: s, log: log, exited: make(chan struct{})}
	s.t.Cleanup(func() {
		for line := range strings.Lines(instance.ReadLog()) {
			if s.t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
				s.t.Log(strings.TrimSpace(line))
			}
		}
		_ = log.Close()
	})
	return instance
}

func (i *Instance) waitUntilListening(roles []string, requestStop func()) {
	i.Stop = sync.OnceFunc(func() {
		requestStop()
		<-i.exited
	})
	i.server.t.Cleanup(i.Stop)
	i.metricsURL = i.waitForListener("metrics")
	if slices.Contains(roles, RoleAPI) {
		i.server.URL = i.waitForListener("api")
	}
}

func (i *Instance) waitForListener(name string) (url string) {
	pattern := regexp.MustCompile(`"listener":"` + name + `","address":"([^"]+)"`)
	var match []string
	WaitUntil(i.server.t, "the "+name+" listener is open", func() bool {
		select {
		case <-i.exited:
			i.server.t.Fatal("the instance exited during start-up")
		default:
		}
		match = pattern.FindStringSubmatch(i.ReadLog())
		return match != nil
	})
	return "http://" + match[1]
}

func runRoles(ctx context.Context, environment map[string]string, roles []string, log io.Writer) error {
	options := app.Options{Logger: slog.New(slog.NewJSONHandler(log, nil))}
	apiOptions := app.APIOptions{Receipts: teststore.Verifier{}}
	workerOptions := app.WorkerOptions{Analyzer: scriptedAnalyzer{}}
	if err := config.Load(environment, &options.Config, &apiOptions.Config, &workerOptions.Config); err != nil {
		return err
	}
	if slices.Contains(roles, RoleAPI) {
		options.API = &apiOptions
	}
	if slices.Contains(roles, RoleWorker) {
		options.Worker = &workerOptions
	}
	if slices.Contains(roles, RoleRealWorker) {
		analyzer, err := pipeline.Open(workerOptions.Config.ONNXRuntimePath)
		if err != nil {
			return err
		}
		defer analyzer.Close()
		workerOptions.Analyzer = analyzer
		options.Worker = &workerOptions
	}
	return app.Run(ctx, options)
}
